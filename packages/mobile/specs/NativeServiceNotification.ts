import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NotificationAction = { id: string; title: string };

export interface Spec extends TurboModule {
  /**
   * Replaces the text and the actions of the foreground service's notification.
   * Resolves to false when Android is not showing that notification.
   */
  update(
    title: string,
    body: string,
    actions: NotificationAction[]
  ): Promise<boolean>;
  /** Emits the `id` of a pressed action, also on the lock screen. */
  readonly onAction: CodegenTypes.EventEmitter<string>;
}

// Null on iOS: codegen omits a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('ServiceNotificationAndroid');
