import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  useEffectiveWidth,
  useIsDesk,
  widths,
  type ButtonProps,
} from '../../ui';

const TWO_BUTTON_WIDTH = 360;

/** Returns how many buttons fit on one line at the effective window `width`, in every language. */
function getMaxButtonCount(width: number): number {
  if (width >= widths.wide) return Infinity;
  if (width >= widths.regular) return 3;
  return width >= TWO_BUTTON_WIDTH ? 2 : 1;
}

/** Shows `actions` from right to left, and moves those that do not fit into a sheet. */
export function ActionBar({ actions }: { actions: ButtonProps[] }): ReactElement {
  const isDesk = useIsDesk();
  const visibleActions = actions.slice(0, getMaxButtonCount(useEffectiveWidth())).reverse();
  return (
    <Row wrap={isDesk} justify="end">
      <MoreActions actions={actions.slice(visibleActions.length)} />
      {visibleActions.map(({ icon, ...action }) => (
        <Button
          key={action.label}
          size="small"
          variant="outline"
          {...action}
          {...(isDesk ? { icon } : { grow: true })}
        />
      ))}
    </Row>
  );
}

function MoreActions({ actions }: { actions: ButtonProps[] }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('shipment.action.more')}
        onPress={() => setOpen(true)}
      />
      {/* Unmounted, not faded out: iOS presents no sheet while another is still leaving. */}
      {open && (
        <Sheet visible title={t('shipment.action.more')} onClose={() => setOpen(false)}>
          <ListGroup>
            {actions.map(({ label, icon, variant, onPress }) => (
              <ListRow
                key={label}
                icon={icon}
                title={label}
                destructive={variant === 'danger'}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
