import { useNavigation } from '@react-navigation/native';

import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/ui/ScreenHeader';
import { useOrganization } from '../../hooks/useOrganization';

type TabHeaderProps = Pick<ScreenHeaderProps, 'title' | 'actions' | 'children'>;

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const navigation = useNavigation();
  const organization = useOrganization();

  return (
    <ScreenHeader
      eyebrow={organization.name}
      title={title}
      actions={
        <>
          <SyncIndicator onPress={() => navigation.navigate('SyncStatus')} />
          {actions}
        </>
      }
    >
      {children}
    </ScreenHeader>
  );
}
