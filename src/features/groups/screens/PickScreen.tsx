import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { DateField } from '@/components/form/Fields';
import { AwaitPage, Page } from '@/components/layout/Page';
import { showUndo } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useRecord } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useText } from '@/i18n/locale';

import { moveAnimals } from '../commands';
import { AnimalChecklist } from '../components/AnimalChecklist';

export function PickScreen({ groupId }: ScreenProps<'GroupPick'>) {
  const t = useText();
  const navigation = useAppNavigation();
  const form = useEntryForm({
    draftKey: `pick:${groupId}`,
    initial: { ids: [] as string[], date: useToday() },
    read: ({ ids }, reader) => ({ ids, date: reader.date('date') }),
    save: (writer, { ids, date }) => moveAnimals(writer, ids, groupId, date),
    onSaved(written) {
      navigation.goBack();
      showUndo(t('groups.added', { count: written.value }), written);
    },
  });
  const { ids } = form.values;
  const footer = (
    <>
      {form.failure && <Callout isAlert tone="danger" text={form.failure} />}
      <DateField form={form} name="date" label={t('groups.memberSince')} />
      <Button label={t('common.save')} disabled={ids.length === 0} onPress={form.submit} />
    </>
  );
  return (
    <AwaitPage query={useRecord('group', groupId)} title={t('groups.pick')}>
      {({ species }) => (
        <Page title={t('groups.pick')} footer={footer}>
          <AnimalChecklist
            filter={{ species, notGroupId: groupId }}
            selected={ids}
            onChange={(next) => form.change({ ids: next })}
          />
        </Page>
      )}
    </AwaitPage>
  );
}
