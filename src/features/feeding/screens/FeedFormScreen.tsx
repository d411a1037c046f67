import { Card } from '@/components/common/Card';
import { Callout } from '@/components/common/Callout';
import { FormPage } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import { findRecord } from '@/db/find';
import type { Row } from '@/db/tables';
import { catalogueFeed } from '@/domain/nutrition/catalogue';
import { perform } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useFormat, useText } from '@/i18n/locale';

import { FeedFields } from '../components/FeedFields';
import { feedValues, readFeed } from '../feedForm';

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
    initial: feedValues(feed, format),
    read: (values, reader) => readFeed(values, reader, format),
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
      {feed && catalogueFeed(feed.id) && <Callout text={t('feeding.typicalHint')} />}
      <Card look="grey">
        <FeedFields form={form} />
      </Card>
    </FormPage>
  );
}
