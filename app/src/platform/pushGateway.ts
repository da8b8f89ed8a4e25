/** A push names an alert and carries no health values. */
export interface PushMessage {
  alertId: string;
}

export interface PushRegistration {
  serverUrl: string;
  /** Returns the signed-in user's current access token. */
  getAccessToken(): string;
}

/** Delivers alerts to a phone whose app is closed. Each method returns the function that undoes it. */
export interface PushGateway {
  register(registration: PushRegistration): () => void;
  onReceive(listener: (message: PushMessage) => void): () => void;
  onOpen(listener: (message: PushMessage) => void): () => void;
}
