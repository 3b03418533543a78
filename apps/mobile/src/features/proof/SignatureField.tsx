import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Field, radius, Sheet, Tappable, themedStyles } from '../../ui';
import { SignatureInk } from './SignatureInk';
import { SigningSurface } from './SigningSurface';

interface SignatureFieldProps {
  path: string | null;
  onChange: (path: string | null) => void;
  /** What the signer puts their name to. */
  statement: string;
}

/** Signing has a sheet of its own, so that a stroke scrolls nothing and scrolling draws nothing. */
export function SignatureField(props: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSigning, setSigning] = useState(false);

  function sign(): void {
    Keyboard.dismiss();
    setSigning(true);
  }

  return (
    <Field label={t('proof.signature')} optional>
      {props.path ? (
        <Tappable aria-label={t('proof.changeSignature')} onPress={sign} style={styles.signed}>
          <SignatureInk path={props.path} />
        </Tappable>
      ) : (
        <Button variant="dashed" icon="edit-2" label={t('proof.takeSignature')} onPress={sign} />
      )}
      {isSigning && <SigningSheet {...props} onClose={() => setSigning(false)} />}
    </Field>
  );
}

function SigningSheet({
  path,
  onChange,
  statement,
  onClose,
}: SignatureFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [cleared, setCleared] = useState<string | null>(null);

  function clearOrRestore(): void {
    onChange(path ? null : cleared);
    setCleared(path);
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t('proof.signHere')}
      subtitle={statement}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outline"
            label={t(cleared && !path ? 'proof.restore' : 'proof.clear')}
            disabled={!path && !cleared}
            onPress={clearOrRestore}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SigningSurface path={path} onChange={onChange} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  signed: { maxWidth: 220, borderRadius: radius.md, backgroundColor: palette.fill },
}));
