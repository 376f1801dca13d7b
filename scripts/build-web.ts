import { exportWeb } from './expo';

exportWeb('dist');
console.log('Wrote the site to dist/');
