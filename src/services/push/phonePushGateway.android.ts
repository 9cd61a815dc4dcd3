export { createForegroundServiceGateway as createPhonePushGateway } from './foregroundServiceGateway';
