import { createNativeEvent, phone } from './phone';

const stateEvent = createNativeEvent();

export const getNetworkStateAsync = async () => ({ isConnected: phone.isOnline });
export const addNetworkStateListener = stateEvent.addListener;

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  stateEvent.emit({ isConnected: isOnline });
}
