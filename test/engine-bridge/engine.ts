import { app } from '../../build/engine/js/engine';

export const { AppProcess } = app.samt.silencer.bridge;
export type AppProcess = app.samt.silencer.bridge.AppProcess;
export type Host = app.samt.silencer.bridge.Host;
