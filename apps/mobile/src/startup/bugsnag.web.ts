export { default as Bugsnag } from '@bugsnag/browser';
