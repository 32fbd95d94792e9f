import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Platform } from '../platform/types';
import { AccessibilityProvider } from './AccessibilityContext';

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
