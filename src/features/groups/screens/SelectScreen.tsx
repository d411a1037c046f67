import { useEffect } from 'react';

import { Button } from '@/components/common/Button';
import { Line } from '@/components/common/Stack';
import { Page } from '@/components/layout/Page';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

import { AnimalChecklist } from '../components/AnimalChecklist';
import { select, useSelection } from '../selection';

export function SelectScreen({ groupId }: ScreenProps<'GroupSelect'>) {
  const t = useText();
  const navigation = useAppNavigation();
  const { ids } = useSelection();
  useEffect(() => () => select([]), []);
  const pill = { compact: true, look: 'outline', disabled: ids.length === 0 } as const;
  const footer = (
    <Line wrap>
      <Button
        {...pill}
        icon="medkit-outline"
        label={t('groups.treat')}
        onPress={() => navigation.navigate('HealthForm', { groupId, scope: 'selection' })}
      />
      <Button
        {...pill}
        icon="swap-horizontal"
        label={t('groups.move')}
        onPress={() => navigation.navigate('BulkMove', { groupId })}
      />
      <Button
        {...pill}
        icon="pulse"
        label={t('groups.setStatus')}
        onPress={() => navigation.navigate('BulkStatus')}
      />
      <Button
        {...pill}
        icon="exit-outline"
        label={t('animals.leave')}
        onPress={() => navigation.navigate('BulkLeave')}
      />
    </Line>
  );
  return (
    <Page title={t('groups.select')} footer={footer}>
      <AnimalChecklist filter={{ groupId }} selected={ids} onChange={select} />
    </Page>
  );
}
