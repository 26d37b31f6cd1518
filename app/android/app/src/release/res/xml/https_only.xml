<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- An office's own certificate authority, once installed on the device. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
