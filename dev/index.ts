import { registerRootComponent } from 'expo';

import { createPreviewApp } from './preview/create-preview-app';

registerRootComponent(createPreviewApp());
