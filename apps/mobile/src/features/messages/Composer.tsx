import { flawOf, noteField, say, type NewMessage } from '@wayload/core';
import { compact } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOutbox } from '../../outbox';
import { FormErrorBanner, IconButton, Row, Stack } from '../../ui';
import { useDraft } from '../drafts/use-draft';
import { MessageBox } from './MessageBox';
import { ReadyPhrases } from './ReadyPhrases';

interface ComposerProps {
  shipmentId: string;
  withPhrases: boolean;
}

export function Composer({ shipmentId, withPhrases }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [typed, setTyped] = useState('');
  const [isTyping, setTyping] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isBlank = typed.trim() === '';

  const giveBack = (text: string | undefined): void =>
    setTyped((since) => compact([text, since]).join('\n'));
  const draft = useDraft<string>(`message.${shipmentId}`, (restored) =>
    setTyped((current) => current || restored),
  );
  useEffect(() => {
    void (isBlank ? draft?.erase() : draft?.save(typed));
  }, [draft, isBlank, typed]);

  // Android's Back hides the keyboard without blurring the field, so the phrases would stay hidden.
  useEffect(() => {
    if (!isTyping) return;
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, [isTyping]);

  function send(content: Partial<NewMessage>): void {
    setFailure(undefined);
    const input = { ...content, id: randomUUID(), at: new Date().toISOString() };
    outbox
      .submit({
        endpoint: 'sendMessage',
        request: { params: { id: shipmentId }, input },
        shipmentId,
        label: { key: 'messages.one' },
      })
      .catch(() => {
        setFailure(t('outbox.notStored.message'));
        giveBack(content.text);
      });
  }

  function sendTyped(): void {
    if (isBlank) return;
    const flaw = noteField.safeParse(typed, { reportInput: true }).error?.issues[0];
    if (flaw) return setFailure(say(t, flawOf(flaw)));
    setTyped('');
    send({ text: typed.trim() });
  }

  return (
    <Stack gap="sm">
      <FormErrorBanner message={failure} />
      {withPhrases && !isTyping && <ReadyPhrases onChoose={(phrase) => send({ phrase })} />}
      <Row align="end">
        <MessageBox
          value={typed}
          onChangeText={setTyped}
          onFocusChange={setTyping}
          onSend={sendTyped}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.send')}
          disabled={isBlank}
          onPress={sendTyped}
        />
      </Row>
    </Stack>
  );
}
