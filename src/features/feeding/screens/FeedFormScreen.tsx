import { Card } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { TextField } from '@/components/form/Fields';
import { FormPage } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import { findRecord } from '@/db/find';
import type { Row } from '@/db/tables';
import { perform } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useFormat, useText } from '@/i18n/locale';

import { NutrientFields } from '../components/NutrientFields';
import { nutrientValues, readNutrients } from '../nutrientValues';

export function FeedFormScreen({ feedId }: ScreenProps<'FeedForm'>) {
  const t = useText();
  const query = useSnapshot(['feedForm', feedId], async (db) => {
    const feed = await findRecord(db, 'feed', feedId);
    return feed || !feedId ? { feed } : null;
  });
  return (
    <AwaitPage query={query} title={t('feeding.feed')}>
      {(data) => <Editor {...data} />}
    </AwaitPage>
  );
}

function Editor({ feed }: { feed: Row<'feed'> | null }) {
  const format = useFormat();
  const { t } = format;
  const form = useEntryForm({
    draftKey: `feed:${feed?.id ?? 'new'}`,
    initial: { name: feed?.name ?? '', ...nutrientValues(feed, format) },
    read: (_values, reader) => ({ name: reader.required('name'), ...readNutrients(reader) }),
    save: (writer, fields) => writer.save('feed', { ...fields, id: feed?.id }),
  });
  return (
    <FormPage
      form={form}
      title={t('feeding.feed')}
      onDelete={
        feed
          ? () => perform((writer) => writer.remove('feed', [feed.id]), t('feeding.feedDeleted'))
          : undefined
      }
    >
      <Card look="grey">
        <TextField form={form} name="name" label={t('common.name')} autoFocus={!feed} />
        <Txt variant="small" colour="muted">
          {t('feeding.labelHint')}
        </Txt>
        <NutrientFields form={form} />
      </Card>
    </FormPage>
  );
}
