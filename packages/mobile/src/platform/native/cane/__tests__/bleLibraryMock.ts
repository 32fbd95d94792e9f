// react-native-ble-plx with its real enums, and a manager that installSimulatedPeripheral supplies.

export const { ScanMode, State } = jest.requireActual(
  'react-native-ble-plx/src/TypeDefinition'
);
export const BleManager = jest.fn();
