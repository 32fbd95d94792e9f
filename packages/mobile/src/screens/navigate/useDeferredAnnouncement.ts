import { useState } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsSpeaking } from '../../store/speech/slice';

/** Announces each new `text` once the app's own speech has ended, so that two voices do not overlap. */
export function useDeferredAnnouncement(text: string | null): void {
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const [releasedText, setReleasedText] = useState<string | null>(null);
  const nextText = isSpeaking && text !== releasedText ? null : text;
  if (nextText !== releasedText) setReleasedText(nextText);
  useAnnouncement(releasedText);
}
