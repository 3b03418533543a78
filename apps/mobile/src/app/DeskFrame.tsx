import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useMember } from '../api';
import { Row, Sidebar, Stack, useIsDesk } from '../ui';
import { useNavigationItems } from './use-navigation-items';

/** At a desk the tabs become a sidebar, which stays beside every screen. */
export function DeskFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const isDesk = useIsDesk();
  const [sections] = state.routes;

  return (
    <Row gap="none" align="stretch" grow>
      {isDesk && (
        <SectionSidebar currentSection={sections && getFocusedRouteNameFromRoute(sections)} />
      )}
      <Stack gap="none" grow>
        {children}
      </Stack>
    </Row>
  );
}

const SectionSidebar = memo(function SectionSidebar({
  currentSection,
}: {
  currentSection: string | undefined;
}): ReactElement {
  const { workspace } = useMember();
  const navigation = useNavigation();
  const items = useNavigationItems(currentSection, (screen) =>
    navigation.navigate('Sections', { screen }, { pop: true }),
  );
  return <Sidebar workspaceName={workspace.name} items={items} />;
});
