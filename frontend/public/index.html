<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="google" content="notranslate" />
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #fffbeb;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript. या ॲपसाठी JavaScript सुरू असणे आवश्यक आहे.</noscript>
        <div id="root"></div>
    </body>
</html>
