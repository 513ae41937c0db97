import type { ReactNode } from 'react';
import { Footer, KeyboardAvoidingView, Loading, Notice, Page } from '@/components';
import { useAiAccess } from '../hooks/useAiAccess';
import { useChat, type ChatProps } from '../hooks/useChat';
import { AiUnavailableNotice } from './AiGate';
import { ChatIntro } from './ChatIntro';
import { Composer } from './Composer';
import { Transcript } from './Transcript';
import { TruncatedNotice } from './TruncatedNotice';

/** The turns and the input box. It needs an open vault. */
export function Chat({ header, ...props }: ChatProps & { header: ReactNode }) {
  const access = useAiAccess();
  const { messages, historyError, pending, composer, send, isTruncated, readerHost } =
    useChat(props);

  if (historyError) {
    return (
      <Page>
        <Notice tone="danger" message={historyError} />
      </Page>
    );
  }
  if (!messages) return <Loading />;

  const canAsk = access === 'allowed';
  const isEmpty = messages.length === 0 && !pending;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Transcript
        messages={messages}
        pending={pending}
        header={
          <>
            {header}
            {isEmpty && canAsk && <ChatIntro type={props.ground.groundType} onAsk={send} />}
          </>
        }
      />
      <Footer>
        {isTruncated && <TruncatedNotice />}
        {canAsk ? (
          <Composer {...composer} />
        ) : (
          <AiUnavailableNotice isSetUp={access !== 'notSetUp'} />
        )}
      </Footer>
      {readerHost}
    </KeyboardAvoidingView>
  );
}
