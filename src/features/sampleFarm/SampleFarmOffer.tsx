import { Button } from '@/components/common/Button';
import { IS_PREVIEW } from '@/constants/build';
import { useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

export function SampleFarmOffer() {
  const t = useText();
  const navigation = useAppNavigation();
  if (!IS_PREVIEW) return null;
  return (
    <Button
      compact
      look="outline"
      label={t('groups.sample.offer')}
      style={{ alignSelf: 'center' }}
      onPress={() => navigation.navigate('SampleFarm')}
    />
  );
}
