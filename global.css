@tailwind base;
@tailwind components;
@tailwind utilities;

/* NativeWind's web runtime throws under the dev server unless this flag has the value "class". */
:root {
  --css-interop-darkMode: class dark;
}
