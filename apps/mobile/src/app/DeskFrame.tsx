import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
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
  const { workspace } = useMember();
  const isDesk = useIsDesk();
  const [sections] = state.routes;
  const items = useNavigationItems(sections && getFocusedRouteNameFromRoute(sections));

  return (
    <Row gap="none" align="stretch" grow>
      {isDesk && <Sidebar workspaceName={workspace.name} items={items} />}
      <Stack gap="none" grow>
        {children}
      </Stack>
    </Row>
  );
}
