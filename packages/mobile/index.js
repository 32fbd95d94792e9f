import { startApp } from './src/platform/native/startApp';

startApp();
