import {createNativeServices} from './native/createNativeServices';
import {startApp} from './navigation/startApp';

startApp(createNativeServices());
