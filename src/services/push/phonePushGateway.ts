// Android resolves phonePushGateway.android.ts instead, so iOS never evaluates react-native-notify-kit.
export { createApnsGateway as createPhonePushGateway } from './apnsGateway';
