import { createContext, type ReactNode } from 'react';
import type { Platform } from '../platform/types';
import { AccessibilityProvider } from './AccessibilityContext';
import { useRequiredContext } from './useRequiredContext';

interface PlatformProviderProps {
  platform: Platform;
  children: ReactNode;
}

const PlatformContext = createContext<Platform | null>(null);

export function PlatformProvider({
  platform,
  children,
}: PlatformProviderProps) {
  return (
    <PlatformContext value={platform}>
      <AccessibilityProvider platform={platform}>
        {children}
      </AccessibilityProvider>
    </PlatformContext>
  );
}

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}
