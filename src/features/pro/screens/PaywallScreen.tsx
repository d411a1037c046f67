import { useEffect, useRef, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Callout } from '@/components/common/Callout';
import { Heading, Txt } from '@/components/common/Txt';
import { ScrollPage } from '@/components/layout/Page';
import { IS_PREVIEW } from '@/constants/build';
import { appDatabase } from '@/db/appDatabase';
import { attempt } from '@/hooks/actions';
import { useFeedback } from '@/hooks/feedback';
import { useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';
import { entitlements } from '@/services/entitlements/store';

import { type Outcome, purchasePro, restorePro } from '../billing';
import { useIsPro } from '../useIsPro';

type Setback = { outcome: Exclude<Outcome, 'purchased' | 'cancelled'>; request: typeof purchasePro };

export function PaywallScreen() {
  const t = useText();
  const navigation = useAppNavigation();
  const blocked = useFeedback((state) => state.blocked);
  const isPro = useIsPro();
  const [setback, setSetback] = useState<Setback>();
  const isUnlocked = useRef(false);

  useEffect(() => () => useFeedback.getState().blocked?.resume(isUnlocked.current), []);

  // Follows the stored entitlement, so that a pending purchase that comes through closes the page too.
  useEffect(() => {
    if (!isPro || isUnlocked.current) return;
    isUnlocked.current = true;
    navigation.goBack();
  }, [isPro, navigation]);

  async function askStore(request: Setback['request']) {
    setSetback(undefined);
    const outcome = await attempt(async () => entitlements && request(appDatabase(), entitlements));
    if (outcome && outcome !== 'purchased' && outcome !== 'cancelled') setSetback({ outcome, request });
  }

  const canRetry = setback?.outcome === 'unreachable';
  const footer = entitlements && (
    <>
      <Button label={t('pro.unlock')} onPress={() => askStore(purchasePro)} />
      <Button look="outline" label={t('pro.restore')} onPress={() => askStore(restorePro)} />
    </>
  );

  return (
    <ScrollPage title={t('pro.title')} footer={footer}>
      {setback && (
        <Callout
          isAlert
          tone={setback.outcome === 'pending' ? 'info' : 'warning'}
          text={t(`pro.outcome.${setback.outcome}`)}
          action={
            canRetry ? { label: t('common.retry'), onPress: () => askStore(setback.request) } : undefined
          }
        />
      )}
      {!entitlements && <Callout tone="warning" text={t('pro.unavailable')} />}
      <Card look="cream">
        <Heading>{t('pro.hero')}</Heading>
        <Txt>{blocked ? t(`pro.blocked.${blocked.kind}`) : t('pro.once')}</Txt>
      </Card>
      <Card>
        {(['animals', 'groups', 'operations'] as const).map((benefit) => (
          <ListRow key={benefit} bare icon="checkmark" title={t(`pro.benefits.${benefit}`)} />
        ))}
      </Card>
      {IS_PREVIEW && <Callout text={t('pro.preview')} />}
    </ScrollPage>
  );
}
