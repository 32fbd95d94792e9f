import {
  AccessibilityContext,
  type AccessibilityState,
} from '../context/AccessibilityContext';
import { useRequiredContext } from './useRequiredContext';

export function useAccessibility(): AccessibilityState {
  return useRequiredContext(AccessibilityContext, 'PlatformProvider');
}
