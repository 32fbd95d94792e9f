import { useEffect, useState, useSyncExternalStore } from 'react';
import type { OutputChannel } from '../../fakes/outputLog';
import type { Simulator } from '../createSimulator';
import { Checkbox, Section, TextForm } from './fields';

const MAX_ENTRY_COUNT = 200;
const CHANNEL_LABELS: Record<OutputChannel, string> = {
  speech: 'Speech',
  screenReader: 'Screen reader',
  phoneVibration: 'Phone vibration',
  caneVibration: 'Cane vibration',
  notification: 'Notification',
  link: 'Link',
  share: 'Share sheet',
  error: 'Error',
};
const timeFormat = new Intl.DateTimeFormat('en', { timeStyle: 'medium' });

/** Plays the app's utterances through the browser's speech synthesis. */
function PlaybackCheckbox({
  output,
}: {
  output: Simulator['platform']['speechOutput'];
}) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const cancelPlayback = () => speechSynthesis.cancel();
    const unsubscribeCancel = output.onUtteranceCancel(cancelPlayback);
    const unsubscribeStart = output.onUtteranceStart(({ text, rate }) => {
      // A fast simulation would otherwise queue utterances without limit.
      if (speechSynthesis.pending) cancelPlayback();
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en';
      utterance.rate = rate;
      speechSynthesis.speak(utterance);
    });
    return () => {
      unsubscribeStart();
      unsubscribeCancel();
      cancelPlayback();
    };
  }, [isEnabled, output]);

  return <Checkbox label="Play speech aloud" onChange={setIsEnabled} />;
}

export function SpeechSection({
  platform: { log, speechOutput, speechRecognition },
}: Simulator) {
  const entries = useSyncExternalStore(log.onChange, log.getEntries);
  const newestEntries = entries.slice(-MAX_ENTRY_COUNT).reverse();

  return (
    <Section title="Speech, vibration and notifications">
      <PlaybackCheckbox output={speechOutput} />
      <TextForm
        label="Utterance"
        placeholder={
          speechRecognition.isListening()
            ? 'The microphone is on'
            : 'Press Voice in the app first'
        }
        submitLabel="Say"
        onSubmit={speechRecognition.emitTranscript}
      />
      <div
        className="log"
        role="log"
        aria-label="Output, newest first"
        tabIndex={0}
      >
        {newestEntries.map(({ channel, text, atMs }, index) => (
          <div key={entries.length - index}>
            <small>
              {timeFormat.format(atMs)} · {CHANNEL_LABELS[channel]}
            </small>
            {text}
          </div>
        ))}
      </div>
    </Section>
  );
}
