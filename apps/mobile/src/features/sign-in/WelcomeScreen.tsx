import { newcomerSchema } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useApi, useApiMutation, useApiQuery, useSchemaForm, useUser } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { Button, Divider, FormErrorBanner, FormTextField, Row, Stack, Text } from '../../ui';
import { DeletionForm } from '../privacy/DeletionForm';
import { InvitationCard } from '../workspace/InvitationCard';
import { Entrance } from './Entrance';
import { NewCompanyFields } from './NewCompanyFields';
import { signOutHere } from './sign-out';

// There is no event stream without a workspace, and an admin may be inviting at this very moment.
const LOOK_FOR_INVITES_MS = 10_000;

/** The one step between a first sign-in and a workspace: a name, then joining or founding. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const invites = useApiQuery('listMyInvites', {}, { refetchInterval: LOOK_FOR_INVITES_MS });
  const updateMe = useApiMutation('updateMe');
  const createWorkspace = useApiMutation('createWorkspace');
  const [founding, setFounding] = useState(false);
  const [leaving, setLeaving] = useState(false);

  const form = useSchemaForm(newcomerSchema, {
    defaultValues: { name: user.name, company: { name: '' } },
    mode: 'onChange',
  });
  const { submit, busy, failure } = useSubmit(form, async ({ name, company }) => {
    await updateMe.mutateAsync({ input: { name } });
    await createWorkspace.mutateAsync({ input: company });
  });

  async function saveName(): Promise<boolean> {
    const isGiven = await form.trigger('name', { shouldFocus: true });
    if (isGiven) await updateMe.mutateAsync({ input: { name: form.getValues('name') } });
    return isGiven;
  }

  if (leaving) return <DeletionForm onBack={() => setLeaving(false)} />;

  const newCompany = (
    <>
      {founding && <Divider />}
      <NewCompanyFields control={form.control} />
      <FormErrorBanner message={failure} />
      <Button
        label={t('signIn.welcome.create')}
        busy={busy || createWorkspace.isSuccess}
        onPress={submit}
      />
    </>
  );

  return (
    <Entrance
      title={t('signIn.welcome.title')}
      lead={t(invites.data?.items.length ? 'signIn.welcome.invited' : 'signIn.welcome.lead')}
      foot={<SignedInAs email={user.email} onLeave={() => setLeaving(true)} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('signIn.welcome.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Loaded query={invites}>
        {({ items }) => (
          <>
            {items.map((invite) => (
              <InvitationCard key={invite.id} invite={invite} getReady={saveName} />
            ))}
            {founding || items.length === 0 ? (
              newCompany
            ) : (
              <Button
                variant="link"
                label={t('signIn.welcome.createInstead')}
                onPress={() => setFounding(true)}
              />
            )}
          </>
        )}
      </Loaded>
    </Entrance>
  );
}

function SignedInAs({ email, onLeave }: { email: string; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  return (
    <Stack gap="none">
      <Text variant="caption" color="secondary" align="center">
        {t('signIn.welcome.signedInAs', { email })}
      </Text>
      <Row justify="center" wrap>
        <Button
          variant="link"
          size="small"
          label={t('profile.signOut')}
          onPress={() => signOutHere(api)}
        />
        <Button variant="link" size="small" label={t('privacy.deletion.title')} onPress={onLeave} />
      </Row>
    </Stack>
  );
}
