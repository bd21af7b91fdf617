export * from './notify-user';
