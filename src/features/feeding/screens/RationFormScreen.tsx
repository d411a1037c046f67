import { Card } from '@/components/common/Card';
import { optionsOf } from '@/components/form/Choices';
import { CheckField, ChoiceField, NumberField } from '@/components/form/Fields';
import { FormPage } from '@/components/form/FormShells';
import { SelectField } from '@/components/form/SelectField';
import { AwaitPage } from '@/components/layout/Page';
import type { Db } from '@/db/database';
import { findRecord, rowsById } from '@/db/find';
import { distinct } from '@/domain/lists';
import { catalogueFor } from '@/domain/nutrition/catalogue';
import { energySystemOf } from '@/domain/nutrition/targets';
import { taxonOf } from '@/domain/species';
import { type MassUnit, SYSTEM_UNITS } from '@/domain/units';
import { perform } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useFormat, useText } from '@/i18n/locale';

import { adoptFeed, changeRationItem, endRationItem } from '../commands';
import { FeedFields } from '../components/FeedFields';
import { feedValues, readFeed } from '../feedForm';
import { findSubject, listFeeds } from '../queries';

type Params = ScreenProps<'RationForm'>;

async function load(db: Db, { itemId, animalId, groupId }: Params) {
  const owner = await findSubject(db, { animalId, groupId });
  const item = await findRecord(db, 'rationItem', itemId);
  if (!owner || (itemId && !item)) return null;
  const inUse = await rowsById(db, 'feed', distinct([item?.feedId]));
  const feeds = [...(await listFeeds(db)), ...[...inUse.values()].filter(({ deleted }) => deleted)];
  return { owner, item, feeds, subject: animalId ? { animalId } : { groupId } };
}

export function RationFormScreen(params: Params) {
  const t = useText();
  return (
    <AwaitPage
      query={useSnapshot(['rationForm', params], (db) => load(db, params))}
      title={t('feeding.ration')}
    >
      {(data) => <Editor {...data} />}
    </AwaitPage>
  );
}

function Editor({ owner, item, feeds, subject }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const format = useFormat();
  const { t } = format;
  const offered = SYSTEM_UNITS[format.units].mass;
  const unit: MassUnit = item?.unit ?? offered[owner.species === 'ungulate' ? 1 : 0];
  const typical = catalogueFor(energySystemOf(taxonOf(owner)))
    .filter(({ id }) => !feeds.some((feed) => feed.id === id))
    .map(({ id, name }) => ({ id, label: name[format.language], caption: t('feeding.typical') }));
  const form = useEntryForm({
    draftKey: `ration:${item?.id ?? owner.id}`,
    initial: {
      feedId: item?.feedId ?? null,
      ...feedValues(null, format),
      amount: format.input(item?.amount),
      unit,
      timesPerDay: format.input(item?.timesPerDay ?? 1),
      isShared: item?.isShared ?? false,
    },
    read: (values, reader) => ({
      feed: values.feedId ?? readFeed(values, reader, format),
      amount: reader.number('amount'),
      unit: values.unit,
      timesPerDay: reader.number('timesPerDay'),
      isShared: values.isShared,
    }),
    async save(writer, { feed, ...serving }) {
      const feedId =
        typeof feed === 'string'
          ? await adoptFeed(writer, feed, format.language)
          : (await writer.save('feed', feed)).id;
      if (item) await changeRationItem(writer, item.id, { ...serving, feedId });
      else await writer.save('rationItem', { ...serving, ...subject, feedId, startDate: writer.today });
    },
  });

  return (
    <FormPage
      form={form}
      title={t('feeding.ration')}
      onDelete={
        item ? () => perform((writer) => endRationItem(writer, item.id), t('feeding.removed')) : undefined
      }
    >
      <Card look="grey" title={t('feeding.feed')}>
        <SelectField
          label={t('feeding.fromLibrary')}
          noneLabel={t('feeding.newFeed')}
          options={[...feeds.map(({ id, name }) => ({ id, label: name })), ...typical]}
          value={form.values.feedId}
          onChange={(feedId) => form.change({ feedId })}
        />
        {form.values.feedId === null && <FeedFields form={form} />}
      </Card>
      <Card look="grey" title={t('feeding.perFeeding')}>
        <NumberField
          form={form}
          name="amount"
          label={t('feeding.amount')}
          hint={item ? t('feeding.changeHint') : undefined}
        />
        <ChoiceField
          form={form}
          name="unit"
          look="segments"
          label={t('common.unit')}
          options={optionsOf(distinct([...offered, unit, form.values.unit]), (value) => t(`units.${value}`))}
        />
        <NumberField form={form} name="timesPerDay" label={t('feeding.timesPerDay')} whole />
        {subject.groupId ? (
          <CheckField
            form={form}
            name="isShared"
            label={t('feeding.isShared')}
            hint={t('feeding.isSharedHint')}
          />
        ) : null}
      </Card>
    </FormPage>
  );
}
