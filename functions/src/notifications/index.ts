export * from './notify-user';
export * from './push-tokens';
