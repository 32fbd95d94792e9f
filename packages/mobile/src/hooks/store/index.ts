import type { FormatContext } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectFormatContext } from '../../store/core/settings/slice';
import type { AppDispatch, RootState } from '../../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFormatContext(): FormatContext {
  const { t } = useTranslation();
  return useAppSelector(state => selectFormatContext(state, t));
}
