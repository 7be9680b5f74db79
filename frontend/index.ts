// The system can start the bundle only to run the location task, so it is defined first.
import '@/services/device/location-task';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/create-root-component';
import { createAppRuntime } from '@/runtime/create-app-runtime';
import { createDeviceServices } from '@/services/device/create-device-services';

// The runtime starts here and not in a component, because a launch from the car mounts no screen.
registerRootComponent(createRootComponent(createAppRuntime(createDeviceServices())));
