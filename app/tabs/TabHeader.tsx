import { useNavigation } from '@react-navigation/native';

import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/ui/ScreenHeader';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveOrganization, selectWorkspace } from '../../store/selectors';

type TabHeaderProps = Pick<ScreenHeaderProps, 'title' | 'actions' | 'children'>;

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const navigation = useNavigation();
  // The workspace includes a rename that is not sent yet.
  const organizationName = useAppSelector(
    (state) => (selectWorkspace(state)?.organization ?? selectActiveOrganization(state))?.name,
  );

  return (
    <ScreenHeader
      eyebrow={organizationName}
      title={title}
      actions={
        <>
          <SyncIndicator onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })} />
          {actions}
        </>
      }
    >
      {children}
    </ScreenHeader>
  );
}
