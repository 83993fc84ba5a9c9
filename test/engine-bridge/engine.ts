import { app } from '../../build/engine/js/engine';

export type AppProcess = app.samt.silencer.bridge.AppProcess;
export type Host = app.samt.silencer.bridge.Host;

export function createAppProcess(host: Host): AppProcess {
  return new app.samt.silencer.bridge.AppProcess(host);
}
