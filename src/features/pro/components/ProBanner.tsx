import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

import { useIsPro } from '../useIsPro';

export function ProBanner() {
  const t = useText();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  if (isPro === undefined) return null;
  return (
    <Card look="cream">
      <ListRow
        bare
        icon={isPro ? 'checkmark' : 'star-outline'}
        title={t(isPro ? 'pro.active' : 'pro.hero')}
        caption={t(isPro ? 'pro.unlimited' : 'pro.offer')}
        onPress={isPro ? undefined : () => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
