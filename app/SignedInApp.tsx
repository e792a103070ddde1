import { PhotoDraftsHost } from '../components/media/PhotoDraftsHost';
import { useAppSelector } from '../hooks/useStore';
import { selectActiveOrgId } from '../store/selectors';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootLayout } from './RootLayout';

export function SignedInApp() {
  const themePreference = useAppSelector((state) => state.preferences.theme);
  const activeOrgId = useAppSelector(selectActiveOrgId);

  // The key discards every screen, sheet and component state of the previous organization.
  return (
    <RootLayout themePreference={themePreference}>
      <PhotoDraftsHost>
        <NavigationRoot key={activeOrgId} />
      </PhotoDraftsHost>
    </RootLayout>
  );
}
