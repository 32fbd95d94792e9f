import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { SessionState } from '../../domain/voice/types';
import { useAppSelector } from '../../hooks/store';
import { selectExampleSet } from '../../store/workflows/voice/selectors';
import { AnswerCard } from './AnswerCard';
import { ExampleList } from './ExampleList';
import { ReplyOptions } from './ReplyOptions';
import { Transcript } from './Transcript';
import { VoiceIndicator } from './VoiceIndicator';

function formatStatus(
  { answer, partialTranscript, status, trigger }: SessionState,
  t: TFunction
): string | null {
  if (status === 'waiting' || status === 'working')
    return t(`voice.status.${status}`);
  if (status !== 'listening') return null;
  if (trigger === 'dictation') return t('voice.status.listeningForPlace');
  return answer?.followUpPhrase && !partialTranscript
    ? t('voice.status.listeningWithHint', { phrase: answer.followUpPhrase })
    : t('voice.status.listening');
}

export function Conversation({ session }: { session: SessionState }) {
  const { t } = useTranslation();
  const exampleSet = useAppSelector(selectExampleSet);
  const { partialTranscript, status, trigger } = session;
  const transcript = partialTranscript || session.transcript;
  // The previous answer stays until the user starts to reply.
  const answer =
    partialTranscript || status === 'working' ? null : session.answer;
  const isFirstPrompt =
    !transcript && !answer && status !== 'working' && trigger !== 'dictation';
  const examples = isFirstPrompt
    ? t(`voice.examples.${exampleSet}`, { returnObjects: true })
    : answer?.examples;
  const statusText = formatStatus(session, t);

  return (
    <>
      {transcript ? <Transcript text={transcript} /> : null}
      {answer?.text ? <AnswerCard answer={answer} /> : null}
      {answer?.question && (
        <AppText variant="headline" color="onHero">
          {answer.question.text}
        </AppText>
      )}
      {answer && <ReplyOptions answer={answer} />}
      {statusText ? (
        <VoiceIndicator
          text={statusText}
          isListening={status === 'listening'}
          isCompact={Boolean(answer?.choices ?? answer?.question)}
        />
      ) : null}
      {examples && <ExampleList examples={examples} />}
    </>
  );
}
