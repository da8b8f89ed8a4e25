import { createNativeEvent } from './phone';

const changeEvent = createNativeEvent();

const AppState = {
  currentState: 'active',
  addEventListener: (_type, listener) => changeEvent.addListener(listener),
};
export default AppState;

export function setAppState(state) {
  AppState.currentState = state;
  changeEvent.emit(state);
}
