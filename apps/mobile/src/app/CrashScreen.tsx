import { noop } from 'es-toolkit';
import { useTransition, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { createApi, eraseStoredCache, useSession, type Backend } from '../api';
import { Button, EmptyState, Screen } from '../ui';
import { restartApp } from './restart-app';

export function CrashScreen({ backend }: { backend: Backend }): ReactElement {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  const [isRecovering, startTransition] = useTransition();

  async function recoverFromCrash(): Promise<void> {
    await clearCacheIfOnline(backend).catch(noop);
    restartApp(resetBoundary);
  }

  return (
    <Screen width="narrow" testID="crash">
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={
          <Button
            label={t('crash.toStart')}
            busy={isRecovering}
            onPress={() => startTransition(recoverFromCrash)}
          />
        }
      />
    </Screen>
  );
}

/** A cached response may have caused the crash, but offline the cache is the only copy of a trip. */
async function clearCacheIfOnline(backend: Backend): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  await createApi(backend, { headers: {} }).call('checkHealth', {});
  await eraseStoredCache(session.user.id);
}
