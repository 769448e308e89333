import type {MonitorLink} from './monitor-link/MonitorLink';

export type MonitorServices = {monitorLink: MonitorLink};
