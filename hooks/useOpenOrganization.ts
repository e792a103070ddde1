import { useNavigation } from '@react-navigation/native';

import type { UserOrganization } from '../domain/types';
import { selectActiveOrgId } from '../store/selectors';
import { activateOrganization, saveOrganization } from '../store/slices/account';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns a function that makes `organization` the active one and shows its Jobs tab. */
export function useOpenOrganization(): (organization: UserOrganization) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeOrgId = useAppSelector(selectActiveOrgId);

  return (organization) => {
    dispatch(saveOrganization(organization));
    // The navigator resets by itself only when the active organization changes.
    if (organization.id === activeOrgId) navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true });
    else dispatch(activateOrganization(organization.id));
  };
}
