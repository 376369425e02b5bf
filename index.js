import {AppRegistry, Platform} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {AndroidDatePicker} from './src/native/AndroidDatePicker';
import {asyncStorage} from './src/native/asyncStorage';
import {IosDatePicker} from './src/native/IosDatePicker';

function PhoneApp() {
  return (
    <App
      storage={asyncStorage}
      DatePicker={Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
