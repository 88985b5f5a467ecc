import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/context/AppProvider";

/** Reopens the form that was waiting for the camera when the system ended the app. */
export function InterruptedCaptureListener() {
  const navigation = useNavigation();
  const { photoCapture, reportError } = useServices();

  useEffect(() => {
    photoCapture.takeInterruptedRoute().then((route) => {
      if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
    }, reportError);
  }, [navigation, photoCapture, reportError]);

  return null;
}
