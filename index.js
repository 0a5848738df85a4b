import { localNotifier } from "./dev/localNotifier";
import { devicePorts } from "./device";
import { launch } from "./launch";

launch({ ...devicePorts, notifier: localNotifier, photoStore: null });
