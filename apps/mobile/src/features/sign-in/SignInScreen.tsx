import { useState, type ReactElement } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactElement {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onChangeAddress={() => setStep({ email, sent: false })} />
  ) : (
    <AddressStep email={email} onHasCode={(address) => setStep({ email: address, sent: true })} />
  );
}
