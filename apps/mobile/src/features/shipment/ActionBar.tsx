import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  useIsDesk,
  type ButtonProps,
} from '../../ui';

const BUTTONS_ON_A_PHONE = 2;

/** The first action, the main one, stands last. A phone keeps all but two in a sheet. */
export function ActionBar({ actions }: { actions: ButtonProps[] }): ReactElement {
  const isDesk = useIsDesk();
  const shown = actions.slice(0, isDesk ? undefined : BUTTONS_ON_A_PHONE).reverse();
  return (
    <Row wrap={isDesk} justify="end">
      <MoreActions actions={actions.slice(shown.length)} />
      {shown.map(({ icon, ...action }) => (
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
