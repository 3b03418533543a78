import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../api';
import { Button, IconButton, Screen, Spinner } from '../../ui';
import { ColumnsSheet } from './ColumnsSheet';
import { stateOf } from './load-state';
import { LoadList } from './LoadList';
import { NoLoads } from './NoLoads';
import { Questions } from './Questions';
import { RunStatus } from './RunStatus';
import { UnusedColumns } from './UnusedColumns';
import { useBookingRun } from './use-booking-run';
import type { Previewing, ShownPreview } from './use-preview';

export function PreviewPage({
  shown: { file, choices, preview },
  isReading,
  error,
  pickFile,
  reread,
}: Previewing & { shown: ShownPreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useBookingRun(preview);
  const [isMatching, setIsMatching] = useState(false);
  const match = (): void => setIsMatching(true);

  const awaitsAnswer = run.loads.some((load) => stateOf(load) === 'waiting');
  const isFinished = !awaitsAnswer && run.unbooked === 0;
  const isEditable = !run.isRunning && run.booked === 0;
  const questions = isEditable && (
    <Questions preview={preview} choices={choices} onAnswer={reread} />
  );

  return (
    <Screen
      title={t('importing.title')}
      subtitle={file.name}
      onBack={navigation.goBack}
      width="wide"
      scroll={run.loads.length === 0}
      actions={
        <>
          {isReading && <Spinner size="small" />}
          <IconButton
            icon="columns"
            label={t('importing.columns.title')}
            disabled={run.isRunning || preview.columns.length === 0}
            onPress={match}
          />
        </>
      }
      pinned={<FailureBanner error={error} />}
      dock={<RunStatus run={run} />}
      footer={
        <>
          <Button
            variant="outline"
            label={t('importing.start.another')}
            disabled={run.isRunning}
            onPress={pickFile}
          />
          {isFinished ? (
            run.loads.some(({ bookedAs }) => bookedAs) && (
              <Button label={t('common.done')} onPress={navigation.goBack} />
            )
          ) : (
            <Button
              label={
                awaitsAnswer
                  ? t('importing.answerFirst')
                  : t('importing.book', { count: run.unbooked })
              }
              disabled={awaitsAnswer || isReading}
              busy={run.isRunning}
              onPress={run.start}
            />
          )}
        </>
      }
    >
      {run.loads.length > 0 ? (
        <LoadList loads={run.loads}>
          {questions}
          {isEditable && <UnusedColumns columns={preview.columns} onMatch={match} />}
        </LoadList>
      ) : (
        <>
          {questions}
          <NoLoads preview={preview} onMatch={match} />
        </>
      )}
      <ColumnsSheet
        visible={isMatching}
        columns={preview.columns}
        onSaved={reread}
        onClose={() => setIsMatching(false)}
      />
    </Screen>
  );
}
