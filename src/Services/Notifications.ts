export type Notice = { id: string; title: string; body: string };

/** Local notices for the device user. A notice replaces an earlier one with the same `id`. */
export type Notifications = {
  show(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
};
