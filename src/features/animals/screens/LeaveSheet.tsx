import { Txt } from '@/components/common/Txt';
import { optionsOf } from '@/components/form/Choices';
import { ChoiceField, DateField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/FormShells';
import { appDatabase } from '@/db/appDatabase';
import { LEAVING_REASONS, type LeavingReason } from '@/domain/vocabulary';
import { withdrawalText } from '@/features/health/describe';
import { careOn } from '@/features/health/queries';
import { showUndo } from '@/hooks/actions';
import { confirmDanger } from '@/hooks/feedback';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

export function LeaveSheet({ animalId }: ScreenProps<'AnimalLeave'>) {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const form = useEntryForm({
    draftKey: `leave:${animalId}`,
    initial: { leftReason: null as LeavingReason | null, leftOn: useToday() },
    read: (_values, reader) => ({ leftReason: reader.required('leftReason'), leftOn: reader.date('leftOn') }),
    async confirm({ leftReason, leftOn }) {
      const { withdrawals } = await careOn(appDatabase().db, animalId, leftOn);
      if (leftReason === 'died' || withdrawals.length === 0) return true;
      const message = withdrawals.map((withdrawal) => withdrawalText(withdrawal, format)).join('\n');
      return confirmDanger({ title: t('animals.stillBlocked'), message, label: t('animals.saveAnyway') });
    },
    save: (writer, fields) => writer.save('animal', { id: animalId, ...fields }),
    onSaved(written) {
      navigation.goBack();
      showUndo(t('common.saved'), written);
    },
  });
  return (
    <FormSheet form={form} title={t('animals.leave')}>
      <Txt variant="small" colour="muted">
        {t('animals.leaveHint')}
      </Txt>
      <ChoiceField
        form={form}
        name="leftReason"
        label={t('animals.reason')}
        options={optionsOf(LEAVING_REASONS, (reason) => t(`leftReason.${reason}`))}
      />
      <DateField form={form} name="leftOn" label={t('common.date')} />
    </FormSheet>
  );
}
