import { Txt } from '@/components/common/Txt';
import { optionsOf } from '@/components/form/Choices';
import { ChoiceField, DateField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/FormShells';
import { LEAVING_REASONS, type LeavingReason } from '@/domain/vocabulary';
import { confirmLeaving } from '@/features/health/confirmLeaving';
import { showUndo } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useText } from '@/i18n/locale';

export function LeaveSheet({ animalId }: ScreenProps<'AnimalLeave'>) {
  const t = useText();
  const navigation = useAppNavigation();
  const form = useEntryForm({
    draftKey: `leave:${animalId}`,
    initial: { leftReason: null as LeavingReason | null, leftOn: useToday() },
    read: (_values, reader) => ({ leftReason: reader.required('leftReason'), leftOn: reader.date('leftOn') }),
    confirm: (fields) => confirmLeaving([animalId], fields),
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
