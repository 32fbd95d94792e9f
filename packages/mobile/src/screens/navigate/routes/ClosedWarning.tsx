import Clock from 'lucide-react-native/icons/clock';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { ScreenCoveredContext } from '../../../context/ScreenCoveredContext';
import { joinSentences } from '../../../domain/speech/speechText';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useIsShown } from '../../../hooks/store/useDeviceState';
import { speakText } from '../../../store/core/speech/thunks';
import { selectClosedWarning } from '../../../store/features/routeOptions/selectClosedWarning';

/** Shows and speaks the warning. The voice assistant includes it in its own answer. */
export function ClosedWarning() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShown = useIsShown();
  const isCovered = useContext(ScreenCoveredContext);
  const warning = useAppSelector(
    state => selectClosedWarning(state, t),
    shallowEqual
  );
  const text = joinSentences([warning?.title, warning?.message]);
  const speakWarning = useEffectEvent(() => {
    if (isShown && !isCovered)
      dispatch(speakText({ text, priority: 'answer', key: 'closedWarning' }));
  });

  useEffect(() => {
    if (text) speakWarning();
  }, [text]);

  return warning && <Banner icon={Clock} {...warning} />;
}
