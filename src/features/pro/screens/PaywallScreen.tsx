import { useEffect, useRef } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Heading, Txt } from '@/components/common/Txt';
import { ScrollPage } from '@/components/layout/Page';
import { IS_PREVIEW } from '@/constants/build';
import { appDatabase } from '@/db/appDatabase';
import { storedEntitlement } from '@/db/localValues';
import { useFeedback } from '@/hooks/feedback';
import { useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

export function PaywallScreen() {
  const t = useText();
  const navigation = useAppNavigation();
  const blocked = useFeedback((state) => state.blocked);
  const isPro = useRef(false);
  useEffect(() => () => useFeedback.getState().blocked?.resume(isPro.current), []);

  async function unlock() {
    await appDatabase().transaction((db) =>
      storedEntitlement.set(db, { isPro: true, verifiedAt: Date.now() }),
    );
    isPro.current = true;
    navigation.goBack();
  }

  return (
    <ScrollPage
      title={t('pro.title')}
      footer={IS_PREVIEW && <Button label={t('pro.unlock')} onPress={unlock} />}
    >
      <Card look="cream">
        <Heading>{t('pro.hero')}</Heading>
        <Txt>{blocked ? t(`pro.blocked.${blocked.kind}`) : t('pro.once')}</Txt>
      </Card>
      <Card>
        {(['animals', 'groups', 'operations'] as const).map((benefit) => (
          <ListRow key={benefit} bare icon="checkmark" title={t(`pro.benefits.${benefit}`)} />
        ))}
      </Card>
      {IS_PREVIEW && <Notice text={t('pro.preview')} />}
    </ScrollPage>
  );
}
